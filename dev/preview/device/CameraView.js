import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { drawRoomPhoto } from './pictures';

const FILL_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Creates a camera that looks at a drawn room, and at another after each photo. */
export function createCameraView({ writeTemporaryFile }) {
  return function CameraView({ ref, style, onReady }) {
    const [picture, setPicture] = useState(null);

    const drawPicture = async () =>
      setPicture(writeTemporaryFile(await drawRoomPhoto()));

    useEffect(() => {
      drawPicture();
    }, []);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        await drawPicture();
        return picture;
      },
    }));

    return (
      <View style={style}>
        {picture && (
          <img
            alt=""
            src={picture.uri}
            style={FILL_STYLE}
            onLoad={() => onReady()}
          />
        )}
      </View>
    );
  };
}
