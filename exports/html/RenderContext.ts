import type { TextContext } from '../documents/documentText';

export type Medium = 'print' | 'page';

export type RenderContext = TextContext & {
  readonly medium: Medium;
  /** Unique among the document's sections. */
  readonly sectionId: string;
};
