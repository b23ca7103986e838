import { contained } from '../input/direction';

/** HTML that is safe to place in a page. Plain strings never are. */
export interface Markup {
  readonly source: string;
}

type Piece = Markup | Markup[] | string | number | false | null;

function sourceOf(piece: Piece): string {
  if (piece === false || piece === null) return '';
  if (Array.isArray(piece)) return piece.map(sourceOf).join('');
  if (typeof piece === 'object') return piece.source;
  return contained(String(piece)).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every string put into the template, so that no field can be forgotten. */
export const html = (parts: TemplateStringsArray, ...pieces: Piece[]): Markup => ({
  source: parts.map((part, index) => part + sourceOf(pieces[index] ?? null)).join(''),
});
