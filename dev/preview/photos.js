// In the browser a `photoPath` is a data URL that holds the photo itself, and the camera shows a drawn street.
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createElement, useImperativeHandle } from 'react';
import { drawHazardPhoto } from '../drawHazardPhoto.js';

/** Smaller than on the phone, because `localStorage` holds about 5 MB. */
const PHOTO_WIDTH_PX = 800;
const CAMERA_IMAGE_URI = `data:image/svg+xml;base64,${btoa(drawHazardPhoto('pothole_crack'))}`;

export function CameraView({ ref, style, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: CAMERA_IMAGE_URI }) }));
  return createElement(Image, { source: { uri: CAMERA_IMAGE_URI }, style, onLoad: onCameraReady });
}

export async function pickImageUris() {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true });
  return (assets ?? []).map((asset) => asset.uri);
}

export async function recoverPickedImageUris() {
  return [];
}

export async function storePhoto(_uid, imageUri) {
  const image = await ImageManipulator.manipulate(imageUri).resize({ width: PHOTO_WIDTH_PX }).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true });
  return `data:image/jpeg;id=${randomUUID()};base64,${base64}`;
}

export function getPhotoUri(photoPath) {
  return photoPath;
}

export async function readPhotoBase64(photoPath) {
  return photoPath.split(',')[1];
}

export function deletePhotos() {}

export function deleteUserPhotos() {}
