export * from '../../packages/engine/src/testing/sample-designs';
