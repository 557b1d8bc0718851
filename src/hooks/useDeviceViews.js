import {createContext, useContext} from 'react';

export const DeviceViews = createContext();

export default () => useContext(DeviceViews);
