export { TransferSection } from './components/TransferSection.jsx';
export { ExportScreen } from './screens/ExportScreen.jsx';
export { ImportScreen } from './screens/ImportScreen.jsx';
