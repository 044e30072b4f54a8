import { getBundledPage, type MushafPage } from '../../mushaf/bundledPages';

export function useMushafPage(page: number): MushafPage {
  return getBundledPage(page);
}
