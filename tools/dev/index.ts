export { REPOSITORY_DIRECTORY, runExpo, SIMULATOR_DIRECTORY } from './expo-cli';
export { writePublicDirectory } from './public-directory';
