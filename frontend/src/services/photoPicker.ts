import * as ImagePicker from 'expo-image-picker';

export type PhotoOrigin = 'camera' | 'library';
export type PickedPhoto = Pick<
  ImagePicker.ImagePickerAsset,
  'uri' | 'file' | 'fileName' | 'fileSize' | 'mimeType'
>;
type PickOutcome = PickedPhoto | 'cancelled' | 'camera_refused' | 'unreadable';

const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // An iPhone then hands over JPEG in place of HEIC, which the server does not read.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export async function pickPhoto(origin: PhotoOrigin): Promise<PickOutcome> {
  const camera = origin === 'camera';
  try {
    if (camera && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
      return 'camera_refused';
    const launch = camera
      ? ImagePicker.launchCameraAsync
      : ImagePicker.launchImageLibraryAsync;
    return (await launch(OPTIONS)).assets?.[0] ?? 'cancelled';
  } catch {
    // A device with no camera throws, and so does a browser given a file that is no image.
    return camera ? 'camera_refused' : 'unreadable';
  }
}
