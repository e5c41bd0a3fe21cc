import type { ApiUrl } from './types';

export const apiUrl: ApiUrl = () => location.origin;
