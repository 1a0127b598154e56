import { create } from 'zustand';

/** The list that a visitor pasted on a share page. It waits here while they join, to fill their album. */
export const useVisitorList = create<{ list?: string }>(() => ({}));
