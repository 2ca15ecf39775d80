import { AuthProvider } from '../../context/AuthContext.jsx';
import { ConnectivityProvider } from '../../context/ConnectivityContext.jsx';
import { DialogProvider } from '../../context/DialogContext.jsx';
import { LanguageProvider } from '../../context/LanguageContext.jsx';
import { MapProvider } from '../../context/MapContext.jsx';
import { OutboxProvider } from '../../context/OutboxContext.jsx';
import { PoiCacheProvider } from '../../context/PoiCacheContext.jsx';
import { PositionProvider } from '../../context/PositionContext.jsx';
import { RewardsProvider } from '../../context/RewardsContext.jsx';
import { SheetProvider } from '../../context/SheetContext.jsx';
import { SignInGateProvider } from '../../context/SignInGateContext.jsx';

export function AppProviders({ children }) {
  return (
    <LanguageProvider>
      <ConnectivityProvider>
        <DialogProvider>
          <AuthProvider>
            <SignInGateProvider>
              <PositionProvider>
                <MapProvider>
                  <OutboxProvider>
                    <RewardsProvider>
                      <PoiCacheProvider>
                        <SheetProvider>{children}</SheetProvider>
                      </PoiCacheProvider>
                    </RewardsProvider>
                  </OutboxProvider>
                </MapProvider>
              </PositionProvider>
            </SignInGateProvider>
          </AuthProvider>
        </DialogProvider>
      </ConnectivityProvider>
    </LanguageProvider>
  );
}
