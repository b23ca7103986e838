import { Asset } from 'expo-asset';

import { type Job, jobCardHtml, type Shop } from '@parchi/rules';
import { textFontFiles } from '@parchi/widgets';

type UrlOf = (uri: string) => Promise<string>;

async function locate(font: number, urlOf: UrlOf) {
  // The module's own Asset trusts a cached path that Android may have cleared since. A copy of it looks again.
  const { localUri, uri } = await new Asset(Asset.fromModule(font)).downloadAsync();
  return urlOf(localUri ?? uri);
}

/** The card in the app's own fonts. Each platform has its own kind of URL by which a printed page can reach a file. */
export async function jobCardPage(job: Job, shop: Shop, urlOf: UrlOf) {
  const [regular, semiBold] = await Promise.all([
    locate(textFontFiles.regular, urlOf),
    locate(textFontFiles.bold, urlOf),
  ]);
  return jobCardHtml(job, shop, { regular, semiBold });
}
