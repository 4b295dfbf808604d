import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notice } from '@/types/session';

export interface NoticeState {
  /** Oldest first, each at most once. */
  notices: readonly Notice[];
  showNotice: (notice: Notice) => void;
  dismissNotice: (notice: Notice) => void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>((set, get) => ({
    notices: [],
    showNotice: (notice) => {
      const { notices } = get();
      if (!notices.includes(notice)) set({ notices: [...notices, notice] });
    },
    dismissNotice: (notice) => {
      const { notices } = get();
      if (notices.includes(notice)) set({ notices: notices.filter((shownNotice) => shownNotice !== notice) });
    },
  }));
}
