// The bar alone, as the library's README advises, leaves react-native-svg out of the bundle.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
