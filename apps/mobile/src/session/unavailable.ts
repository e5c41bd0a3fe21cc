import { create } from 'zustand';

/** True while a stored sign-in could not be renewed, for want of an answer from the server. */
export const useSignInUnavailable = create<boolean>(() => false);
