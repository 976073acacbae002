import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {usePlatform} from '../../context/PlatformContext';

interface CameraAccess {
  permission: 'pending' | 'granted' | 'denied';
  /** False while another screen or another app is in front. */
  isVisible: boolean;
}

export function useCameraAccess(): CameraAccess {
  const {camera, foreground} = usePlatform();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<CameraAccess['permission']>(
    () => (camera.hasPermission() ? 'granted' : 'pending'),
  );
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    if (permission === 'pending') {
      camera.requestPermission().then(
        isGranted => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }
  }, [camera, permission]);

  useEffect(
    () =>
      foreground.subscribe(isActive => {
        setIsInForeground(isActive);
        // The user may have granted the permission in the system settings.
        if (isActive && camera.hasPermission()) {
          setPermission('granted');
        }
      }),
    [camera, foreground],
  );

  return {permission, isVisible: isFocused && isInForeground};
}
