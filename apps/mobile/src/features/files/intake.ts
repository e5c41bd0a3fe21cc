import { create } from 'zustand';
import { pickers } from '../../device/pickers';
import type { PickedFile, Source } from '../../device/pickers/types';
import { attempt } from '../../device/result';
import type { LocalFile } from '../../outbox/job';
import type { Shelf } from '../../storage/shelf';
import { prepareFile, type Refused } from './prepare-file';

// Picked files wait in the vault until their form takes them, so they outlast a screen that is
// left and an app that Android ends while the camera is open.

export const arrivalsKey = (place: string) => `picked/${place}`;
const openPickerKey = 'open-picker';

interface Request {
  place: string;
  /** How many more files the form takes. */
  room: number;
  /** For a photo that has no name. */
  photoName: string;
}

/** How many files are still being prepared, by place. */
export const usePreparing = create<Record<string, number>>(() => ({}));
const count = (place: string, change: number) =>
  usePreparing.setState((counts) => ({ [place]: (counts[place] ?? 0) + change }));

async function takeIn(shelf: Shelf, { place, room, photoName }: Request, picked: PickedFile[]) {
  const refused: Refused[] = [];
  let taken = 0;
  count(place, picked.length);
  // One at a time, as a decoded photo takes a lot of memory.
  for (const file of picked) {
    const name = file.name ?? photoName;
    if (taken >= room) file.release();
    const prepared =
      taken < room ? await prepareFile(shelf, file, name) : { name, problem: 'TOO_MANY_FILES' };
    if ('problem' in prepared) {
      refused.push(prepared);
    } else {
      taken++;
      const waiting = shelf.get<LocalFile[]>(arrivalsKey(place)) ?? [];
      await attempt(() => shelf.set(arrivalsKey(place), [...waiting, prepared]));
    }
    count(place, -1);
  }
  return refused;
}

/** Opens a picker, and gives the files that were refused. */
export async function pickInto(shelf: Shelf, source: Source, request: Request) {
  // Not awaited: a browser opens a picker only straight from a tap.
  void attempt(() => shelf.set(openPickerKey, request));
  const picked = await pickers.pick(source, { most: request.room });
  void attempt(() => shelf.remove(openPickerKey));
  if (picked.status !== 'ok') return picked;
  return { status: 'ok', refused: await takeIn(shelf, request, picked.value) } as const;
}

/** For the start of a sign-in: rescues an interrupted photo, and removes readable leftovers. */
export async function recoverPicked(shelf: Shelf) {
  const request = shelf.get<Request>(openPickerKey);
  const picked = await pickers.recover();
  // Without the record it was another customer who took the photo.
  if (request) {
    await takeIn(shelf, request, picked);
    await attempt(() => shelf.remove(openPickerKey));
  }
  await pickers.removeCopies();
}
