// The browser stand-in for services/maps.js, with the props and ref methods of react-native-maps that the app uses.
export { MapView } from './map/MapView.jsx';
export { Heatmap, Marker, Polyline } from './map/overlays.jsx';
