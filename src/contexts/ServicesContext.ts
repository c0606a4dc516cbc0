import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Services} from '../services/createServices';
import type {Preferences} from '../stores/settings';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs a ServicesContext above it');
  }
  return services;
}

export function useSetting<Name extends keyof Preferences>(
  name: Name,
): Preferences[Name] {
  return useStore(
    useServices().settings.store,
    preferences => preferences[name],
  );
}
