export { UnsavedScanBanner } from './components/UnsavedScanBanner.jsx';
export { usePendingPhoto } from './hooks/usePendingPhoto.js';
export { useScanAllowanceLabel } from './hooks/useScanAllowance.js';
export { useStartScan } from './hooks/useStartScan.js';
export { ScanReviewScreen } from './screens/ScanReviewScreen.jsx';
export { ScanScreen } from './screens/ScanScreen.jsx';
