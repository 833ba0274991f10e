import {
  getParkingZoneKey,
  getPlaceKey,
  getSpeedCameraKey,
  type SourceParkingZone,
  type SourcePlace,
  type SourceSpeedCamera,
} from '@guide/core/dataset';
import { formatLocalDate } from '@guide/core/time';
import { eq, not, sql } from 'drizzle-orm';
import { parkingZoneFeed } from '../parking';
import { parkingZones } from '../parking/tables';
import { placeFeed } from '../places';
import { places } from '../places/tables';
import { roadEventFeed } from '../road-events';
import { roadEvents } from '../road-events/tables';
import type { ImportTarget } from './import-plan';

export const placeTarget: ImportTarget<SourcePlace, typeof places> = {
  table: places,
  feed: placeFeed,
  isLive: eq(places.status, 'live'),
  getKey: getPlaceKey,
  getContentColumns: (place, isSample) => ({
    category: place.category,
    name: place.name,
    lat: place.lat,
    lon: place.lon,
    address: place.address,
    brand: place.brand,
    searchTerms: place.searchTerms,
    description: place.description,
    phone: place.phone,
    website: place.website,
    email: place.email,
    hours: place.hours,
    discountText: place.discountText,
    discountPercent: place.discountPercent,
    carPark: place.carPark,
    isSample,
  }),
  getInitialColumns: () => ({ source: 'provider', status: 'live' }),
  getRetiredColumns: () => ({ status: 'retired' }),
};

export const speedCameraTarget: ImportTarget<SourceSpeedCamera, typeof roadEvents> = {
  table: roadEvents,
  feed: roadEventFeed,
  isLive: eq(roadEvents.status, 'active'),
  getKey: getSpeedCameraKey,
  getContentColumns: (camera) => ({
    type: camera.type,
    lat: camera.lat,
    lon: camera.lon,
    street: camera.street,
    settlement: camera.settlement,
    heading: camera.heading,
    speedLimit: camera.speedLimit,
  }),
  getInitialColumns: (timestamp) => ({
    isFixed: true,
    isReviewed: true,
    status: 'active',
    createdAt: timestamp,
    validFrom: timestamp,
    validTo: null,
  }),
  getRetiredColumns: (timestamp) => ({
    status: 'expired',
    validTo: sql`greatest(${roadEvents.validFrom}, ${timestamp})`,
  }),
};

const getDataDate = (timestamp: string) => formatLocalDate(Date.parse(timestamp));

export const parkingZoneTarget: ImportTarget<SourceParkingZone, typeof parkingZones> = {
  table: parkingZones,
  feed: parkingZoneFeed,
  isLive: not(parkingZones.isRemoved),
  getKey: getParkingZoneKey,
  getContentColumns: (zone, isSample) => ({
    code: zone.code,
    city: zone.city,
    polygon: zone.polygon,
    smsNumber: zone.smsNumber,
    tariffPerHour: zone.tariffPerHour,
    maxMinutes: zone.maxMinutes,
    billingIncrementMinutes: zone.billingIncrementMinutes,
    minimumMinutes: zone.minimumMinutes,
    paidPeriods: zone.paidPeriods,
    isSample,
  }),
  getInitialColumns: (timestamp) => ({ isRemoved: false, dataDate: getDataDate(timestamp) }),
  getUpdatedColumns: (timestamp) => ({ dataDate: getDataDate(timestamp) }),
  getRetiredColumns: () => ({ isRemoved: true }),
};
