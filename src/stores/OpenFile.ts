import type { FamilyTree } from '@/domain/model/FamilyTree';

export interface OpenFile {
  /** Differs for every parse, also when the same file is reopened in another encoding. */
  readonly openId: number;
  /** SHA-256 of the GEDCOM bytes. */
  readonly fileHash: string;
  readonly fileName: string;
  readonly tree: FamilyTree;
}
