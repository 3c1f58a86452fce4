import { Platform, TurboModuleRegistry } from 'react-native';

import { DocumentTooLargeError } from '../documents';

// The library's JavaScript runs; only its native module is replaced.
const nativeModule = { pick: jest.fn(), keepLocalCopy: jest.fn() };
const LOCAL_URI = 'file:///caches/1/document';

function pickDocument() {
  return jest.requireActual('./documents').documents.pickDocument({ maximumBytes: 1_000 });
}

describe.each([
  ['android', 'content://downloads/42', new Error('Cancelled')],
  // iOS rejects with a plain object under the New Architecture.
  ['ios', 'file:///tmp/Inbox/route.GPX', {}],
])('on %s', (platform, uri, cancellation) => {
  const document = { uri, name: 'route.GPX', size: 1_000, type: 'application/octet-stream' };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
    nativeModule.pick.mockReset().mockResolvedValue([document]);
    nativeModule.keepLocalCopy
      .mockReset()
      .mockResolvedValue([{ status: 'success', sourceUri: uri, localUri: LOCAL_URI }]);
  });

  test('pickDocument resolves to the name and a local copy', async () => {
    await expect(pickDocument()).resolves.toEqual({
      name: 'route.GPX',
      file: { uri: LOCAL_URI, name: 'document', type: 'application/octet-stream' },
    });
  });

  test('pickDocument accepts a document with no name, type or size', async () => {
    nativeModule.pick.mockResolvedValue([{ uri, name: null, type: null, size: null }]);
    await expect(pickDocument()).resolves.toMatchObject({ name: '', file: { uri: LOCAL_URI } });
  });

  test('pickDocument resolves null when the user cancels', async () => {
    nativeModule.pick.mockRejectedValue(
      Object.assign(cancellation, { code: 'OPERATION_CANCELED' }),
    );
    await expect(pickDocument()).resolves.toBeNull();
  });

  test('pickDocument rejects when the picker fails', async () => {
    nativeModule.pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    await expect(pickDocument()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  });

  test('pickDocument rejects when the copy resolves with an error status', async () => {
    nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Disk full' }]);
    await expect(pickDocument()).rejects.toThrow('Disk full');
  });

  test('pickDocument rejects an oversized document without copying it', async () => {
    nativeModule.pick.mockResolvedValue([{ ...document, size: 1_001 }]);
    await expect(pickDocument()).rejects.toBeInstanceOf(DocumentTooLargeError);
    expect(nativeModule.keepLocalCopy).not.toHaveBeenCalled();
  });
});
