import { Asset } from 'expo-asset';

import { type Job, jobCardHtml, type Shop } from '@parchi/rules';
import { textFontFiles } from '@parchi/widgets';

type DataUrlOf = (uri: string) => Promise<string>;

async function inline(font: number, dataUrlOf: DataUrlOf) {
  // The module's own Asset trusts a cached path that Android may have cleared since. A copy of it looks again.
  const { localUri, uri } = await new Asset(Asset.fromModule(font)).downloadAsync();
  return dataUrlOf(localUri ?? uri);
}

/** The card with the app's own fonts inside it. Each platform has its own way to turn a file into a data: URL. */
export async function jobCardPage(job: Job, shop: Shop, dataUrlOf: DataUrlOf) {
  const [regular, semiBold] = await Promise.all([
    inline(textFontFiles.regular, dataUrlOf),
    inline(textFontFiles.bold, dataUrlOf),
  ]);
  return jobCardHtml(job, shop, { regular, semiBold });
}
