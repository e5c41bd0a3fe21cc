import { useEffect } from 'react';
import { useVault } from '../../storage/use-vault';
import { recoverPicked } from './intake';

export function RecoverPhotos() {
  const { work } = useVault();
  useEffect(() => void recoverPicked(work), [work]);
  return null;
}
