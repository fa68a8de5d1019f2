import type { Point } from '../../../schemas/board';

export type EditorSheet =
  | {
      readonly name:
        | 'menu'
        | 'details'
        | 'pitch'
        | 'formation'
        | 'frame'
        | 'objectColor'
        | 'objectLabel'
        | 'removal';
    }
  | { readonly name: 'newText'; readonly point: Point };

export type OpenSheet = (sheet: EditorSheet) => void;
export type SheetProps = { readonly onClose: () => void };
