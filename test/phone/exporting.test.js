import {PLATFORMS, startPhone} from './fakes/phone';
import {rejection} from './fakes/rejection';

describe.each(PLATFORMS)('on %s', platform => {
  test('a file is shared under its own name, and cancelling is no error', async () => {
    const {device, native} = startPhone(platform);
    native.RNShare.open.mockResolvedValue({success: false, message: ''});

    await device.sharer.share('/cache/Claim #3.pdf', 'application/pdf');

    const url = 'file:///cache/Claim%20%233.pdf';
    expect(native.RNShare.open.mock.lastCall[0]).toMatchObject({
      type: 'application/pdf',
      ...(platform === 'ios' ? {urls: [url]} : {url}),
    });
  });

  test('a zip is packed, measured, and refused when it would leave its folder', async () => {
    const {device, native} = startPhone(platform);
    const {zipFolder, getUncompressedSize, unzip} = native.RNZipArchive;
    getUncompressedSize.mockResolvedValue(1234);
    unzip.mockRejectedValue(rejection('ERR_UNSAFE_PATH', 'Path Traversal'));

    await device.archive.zip('/cache/all', '/cache/all.zip');
    expect(zipFolder).toHaveBeenCalledWith('/cache/all', '/cache/all.zip', -1);
    expect(await device.archive.unpackedSize('/cache/all.zip')).toBe(1234);
    await expect(device.archive.unzip('/a.zip', '/b')).rejects.toMatchObject({
      code: 'ERR_UNSAFE_PATH',
    });
    expect(unzip).toHaveBeenCalledWith('/a.zip', '/b', 'UTF-8', null);
  });
});
