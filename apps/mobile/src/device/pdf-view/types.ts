import type { FunctionComponent } from 'react';
import type { Bytes } from '../sealed-storage/types';

export interface PdfViewProps {
  content: Bytes;
  /** A local copy of the same content. */
  uri: string;
  label: string;
  password?: string;
  /** 1 fits the page's width. */
  zoom: number;
  onPage: (page: number, pageCount: number) => void;
  /** `password`: it is missing or wrong. `viewer`: the viewer itself could not be loaded. */
  onFailed: (reason: 'password' | 'damaged' | 'viewer') => void;
}

/** Fills its parent with a PDF's pages. Give it a `key` to change the content or the password. */
export type PdfViewPort = FunctionComponent<PdfViewProps>;
