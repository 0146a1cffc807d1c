import { DeviceEventEmitter } from "react-native";

export const pressAndroidBackButton = () => DeviceEventEmitter.emit("hardwareBackPress");
