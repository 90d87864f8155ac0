import { normalizeSearchText, type BaseStatus, type Fuel } from '@morocota/core';

const COLUMN_ALIASES = {
  name: ['nombre', 'estacion', 'estacion de servicio', 'nombre de la estacion', 'station'],
  municipality: ['municipio', 'municipality code', 'codigo de municipio', 'codigo municipio'],
  lat: ['latitude', 'latitud'],
  lng: ['lon', 'long', 'longitude', 'longitud'],
  state: ['estado', 'entidad'],
  fuels: ['fuel', 'combustibles', 'combustible'],
  status: ['estatus', 'situacion', 'condicion', 'estado operativo'],
  valid_until: ['valido hasta', 'valida hasta', 'vigente hasta', 'vigencia', 'hasta', 'vence'],
  source: ['fuente'],
  source_text: ['texto', 'texto fuente', 'texto de la fuente', 'publicacion'],
};
export type Column = keyof typeof COLUMN_ALIASES;

const FUEL_ALIASES: Record<Fuel, string[]> = {
  gasoline: ['gasolina', 'gasolina 91', 'gasolina 95', '91', '95'],
  diesel: ['gasoil', 'gas oil'],
  super_premium: ['super', 'superpremium', 'gasolina super premium', '97'],
};

const STATUS_ALIASES: Record<BaseStatus, string[]> = {
  active: ['open', 'activa', 'activo', 'abierta', 'abierto', 'operativa', 'operativo'],
  out_of_service: ['fuera de servicio', 'inactiva', 'inactivo', 'inoperativa', 'inoperativo'],
  unknown: ['desconocida', 'desconocido', 'sin informacion', 'sin confirmar'],
};

function normalizeTerm(text: string): string {
  return normalizeSearchText(text).replace(/[\s_.-]/g, '');
}

/** Returns a function that maps a key or one of its aliases to the key. */
function createTermLookup<Key extends string>(
  aliases: Record<Key, string[]>
): (text: string) => Key | undefined {
  const keys = Object.keys(aliases) as Key[];
  const keysByTerm = new Map(
    keys.flatMap((key) => [key, ...aliases[key]].map((term) => [normalizeTerm(term), key]))
  );
  return (text) => keysByTerm.get(normalizeTerm(text));
}

export const findColumn = createTermLookup(COLUMN_ALIASES);
export const findFuel = createTermLookup(FUEL_ALIASES);
export const findStatus = createTermLookup(STATUS_ALIASES);
