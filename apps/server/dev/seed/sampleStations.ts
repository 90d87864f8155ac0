import type { BaseStatus, Fuel, QueueLevel } from '@morocota/core';

interface SampleStation {
  /** In San Cristóbal and in Caracas. */
  names: [string, string];
  /** Degrees north and east of the town centre. */
  offset: [number, number];
  fuels: Fuel[];
  status: BaseStatus;
  validHours?: number;
  votes?: QueueLevel[];
  closureReasons?: string[];
}

export const SAMPLE_TOWNS = [
  { municipality: 'VE2023', lat: 7.767, lng: -72.225 },
  { municipality: 'VE0101', lat: 10.506, lng: -66.915 },
];

/** Invented stations, one in each state that the screens can show. */
export const SAMPLE_STATIONS: SampleStation[] = [
  {
    names: ['E/S Los Samanes', 'E/S El Bucare'],
    offset: [0.002, 0.0024],
    fuels: ['gasoline', 'diesel'],
    status: 'active',
    validHours: 12,
    votes: ['none', 'short', 'short', 'short', 'medium'],
  },
  {
    names: ['E/S Los Apamates', 'E/S La Ceiba Alta'],
    offset: [-0.009, -0.006],
    fuels: ['gasoline', 'super_premium'],
    status: 'active',
    votes: ['long', 'long', 'medium'],
  },
  {
    names: ['E/S La Neblina', 'E/S El Turpial'],
    offset: [0.014, -0.01],
    fuels: ['gasoline'],
    status: 'out_of_service',
  },
  {
    names: ['E/S El Frailejón', 'E/S Las Guacamayas'],
    offset: [-0.003, 0.013],
    fuels: ['gasoline', 'diesel'],
    status: 'active',
    closureReasons: ['Se acabó el combustible', 'No hay luz'],
  },
  {
    names: ['E/S El Cafetal Andino de la Avenida Principal', 'E/S El Araguaney'],
    offset: [0.02, 0.011],
    fuels: ['gasoline', 'diesel', 'super_premium'],
    status: 'active',
    votes: ['medium'],
    closureReasons: ['Esperando la gandola'],
  },
  {
    names: ['E/S Las Orquídeas', 'E/S El Cardenalito'],
    offset: [-0.021, 0.008],
    fuels: ['diesel'],
    status: 'active',
    votes: ['none'],
  },
  {
    names: ['E/S El Trapiche', 'E/S Los Jabillos'],
    offset: [-0.022, 0.009],
    fuels: ['gasoline'],
    status: 'active',
    validHours: -2,
  },
  {
    names: ['E/S La Cascada', 'E/S El Cují'],
    offset: [0.028, -0.002],
    fuels: [],
    status: 'unknown',
  },
];
