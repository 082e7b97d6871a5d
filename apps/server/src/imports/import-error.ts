import type { ImportProblemCode } from '@books/ledger';

export type FileErrorCode = 'file_too_large' | 'too_many_rows' | 'file_unreadable' | 'file_empty';

/** Refuses the whole file. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The result of parsing a cell whose value cannot be trusted. */
export class CellProblem {
  readonly code: ImportProblemCode;

  constructor(code: ImportProblemCode) {
    this.code = code;
  }
}
