import type { ReactNode } from 'react';
import { AccountContext } from '../features/account/context';
import { CardRequestContext } from '../features/club/context';
import { DriveContext } from '../features/drive/context';
import { MapUpdateContext } from '../features/map-update/context';
import { PreferenceContext } from '../features/notification-preferences/context';
import { OnboardingContext } from '../features/onboarding/context';
import { ParkedCarContext } from '../features/parked-car/context';
import { ParkingContext } from '../features/parking/context';
import { SearchContext } from '../features/places/context';
import { RoadEventContext } from '../features/road-events/context';
import { SubmissionContext } from '../features/submissions/context';
import { TripContext } from '../features/trip/context';
import { WalletContext } from '../features/wallet/context';
import { SharedRuntimeContext } from '../hooks/use-runtime';
import type { AppRuntime } from '../runtime/create-app-runtime';

/** Each service has its own context, so that every use of it is an import that the rules check. */
export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}) {
  return (
    <SharedRuntimeContext value={runtime}>
      <AccountContext value={runtime.account}>
        <DriveContext value={runtime.drive}>
          <PreferenceContext value={runtime.notificationPreferences}>
            <ParkingContext value={runtime.parking}>
              <RoadEventContext value={runtime.roadEvents}>
                <SubmissionContext value={runtime.submissions}>
                  <WalletContext value={runtime.wallet}>
                    <ParkedCarContext value={runtime.parkedCar}>
                      <TripContext value={runtime.trip}>
                        <SearchContext value={runtime.search}>
                          <CardRequestContext value={runtime.cardRequests}>
                            <OnboardingContext value={runtime.onboarding}>
                              <MapUpdateContext value={runtime.mapUpdate}>
                                {children}
                              </MapUpdateContext>
                            </OnboardingContext>
                          </CardRequestContext>
                        </SearchContext>
                      </TripContext>
                    </ParkedCarContext>
                  </WalletContext>
                </SubmissionContext>
              </RoadEventContext>
            </ParkingContext>
          </PreferenceContext>
        </DriveContext>
      </AccountContext>
    </SharedRuntimeContext>
  );
}
