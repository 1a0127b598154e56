import 'expo-router/entry';
// Every address needs the root layout, so it travels with the first script, not a request later.
import '@/features/shell/root-layout';
