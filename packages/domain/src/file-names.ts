import { fileRules, storedEndings, type StoredMime } from './file-rules.ts';
import { visibleLine } from './text.ts';

/**
 * The name under which a file is shown and saved. Its ending always tells the real type, so that
 * nothing is saved as a page or a program.
 */
export function storedName(given: string, mime: StoredMime) {
  const endings: readonly string[] = storedEndings[mime];
  const name = visibleLine(given).replace(/[/\\]/g, '-');
  const [, stem = name, ending = ''] = /^(.*)\.(pdf|jpe?g|png|hei[cf])$/i.exec(name) ?? [];
  const short = Array.from(stem).slice(0, fileRules.nameMaxLength).join('').trim();
  const fitting = endings.includes(ending.toLowerCase()) ? ending : storedEndings[mime][0];
  return `${short || 'file'}.${fitting}`;
}
