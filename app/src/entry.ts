import 'expo-router/entry';
// The way to the album travels with the first script. Loaded on demand, each of these nested routes
// would cost a request and then the 300 ms for which React holds a fallback.
import '@/app/_layout';
import '@/app/(tabs)/_layout';
import '@/app/(tabs)/index';
