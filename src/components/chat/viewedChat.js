import { createStore } from 'zustand';

/** The chat that is on screen, whose messages need no banner. */
export const viewedChatStore = createStore(() => ({ channelId: null }));
