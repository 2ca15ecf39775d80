export { default as MapView, Heatmap, Marker, Polyline } from 'react-native-maps';
