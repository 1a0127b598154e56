// One script for these screens: see on-demand.tsx.
export { ImportScreen } from './import-screen';
export { JoinScreen } from './join-screen';
export { ShareScreen } from './share-screen';
export { SharedListScreen } from './shared-list-screen';
export { SwapScreen } from './swap-screen';
