import { createContext, use } from 'react';

/** Holds the `deviceServices` that the entry point passed to App. See src/device/index.js. */
export const DeviceServicesContext = createContext(null);

export const useDeviceServices = () => use(DeviceServicesContext);
