// `npm run map:import -- FILE`: replaces the map with an OpenStreetMap extract.
import { describeCount } from '@noonward/shared';
import { Presets, SingleBar } from 'cli-progress';
import { loadEnvironment, parseDatabaseUrl } from '../config/environment';
import { closeDatabase } from '../services/db/connection';
import { connectOrCreateDatabase } from '../services/db/createDatabase';
import { migrateDatabase } from '../services/db/migrate';
import { importMap } from '../services/maps';
import { getFileArgument, runCommand } from './runCommand';

runCommand(async () => {
  const filePath = getFileArgument('map:import');
  const database = await connectOrCreateDatabase(
    parseDatabaseUrl(loadEnvironment())
  );
  await migrateDatabase(database);

  const progressBar = new SingleBar(
    {
      format: 'Importing {bar} {percentage}%',
      stream: process.stdout,
      clearOnComplete: true,
      linewrap: true,
    },
    Presets.shades_classic
  );
  progressBar.start(1, 0);
  const { streetCount, addressCount, placeCount } = await importMap(
    database,
    filePath,
    fraction => progressBar.update(fraction)
  ).finally(() => progressBar.stop());
  await closeDatabase(database);

  const streets = describeCount(streetCount, 'street');
  const addresses = describeCount(addressCount, 'address', 'addresses');
  const places = describeCount(placeCount, 'place');
  console.log(`Imported ${streets}, ${addresses} and ${places}.`);
});
