// In a browser, NativeWind throws when its stylesheet arrives after its runtime.
import '../global.css';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// A static import of the phone's services would load react-native-maps, which throws in a browser.
const { DevApp } = Platform.OS === 'web' ? require('./preview/PreviewApp.jsx') : require('./PhoneApp.jsx');

registerRootComponent(DevApp);
