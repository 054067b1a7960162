export { useAnnouncement } from './useAnnouncement.js';
export { useAsyncAction } from './useAsyncAction.js';
export { useNow, useToday } from './useClock.js';
export { ConfirmContext, useConfirm } from './useConfirm.js';
export { useEditForm } from './useEditForm.js';
export { useLayoutWidth } from './useLayoutWidth.js';
