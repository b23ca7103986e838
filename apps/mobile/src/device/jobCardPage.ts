import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { Asset } from 'expo-asset';

import { type Job, jobCardHtml, type Shop } from '@parchi/rules';

/** The card with the app's own fonts inside it. Each platform has its own way to turn a file into a data: URL. */
export async function jobCardPage(job: Job, shop: Shop, dataUrlOf: (uri: string) => Promise<string>) {
  const inline = async (font: number) => {
    const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
    return dataUrlOf(localUri ?? uri);
  };
  const [regular, semiBold] = await Promise.all([inline(NotoSans_400Regular), inline(NotoSans_600SemiBold)]);
  return jobCardHtml(job, shop, { regular, semiBold });
}
