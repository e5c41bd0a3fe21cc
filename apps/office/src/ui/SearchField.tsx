import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';

interface SearchFieldProps {
  label: string;
  autoFocus?: boolean;
  /** Called once the typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchField({ onSearch, ...props }: SearchFieldProps) {
  const search = useDebouncedCallback(onSearch, 200);
  return (
    <TextInput
      {...props}
      type="search"
      leftSection={<Search size={18} />}
      maw="28rem"
      onChange={({ target }) => search(target.value)}
    />
  );
}
