export { useCameraAccess, type CameraAccess } from '@/lib/camera/useCameraAccess';
export type { CameraAccessStatus } from '@/lib/camera/permission';
export { Viewfinder } from './Viewfinder';
