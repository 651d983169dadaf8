// What the rest of the server uses from the map services.
export { hasMap } from './activeMap';
export { importMap } from './import/importMap';
export { createMapsService, type MapsService } from './mapsService';
