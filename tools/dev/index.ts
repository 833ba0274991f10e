export { exportProject, REPOSITORY_DIRECTORY, SIMULATOR_DIRECTORY } from './expo-cli';
export { writePublicDirectory } from './public-directory';
