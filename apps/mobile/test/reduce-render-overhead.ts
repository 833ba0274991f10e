// React's development build captures a stack trace and reads the time for each element.

// Jest's default is 100 frames.
Error.stackTraceLimit = 10;
// React Native's preset installs a `jest.fn`, which would retain a record of every call.
performance.now = () => Date.now();
