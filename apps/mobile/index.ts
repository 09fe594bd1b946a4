import "./src/platform/startUp";
import "./src/features/navigate/lockedScreen";
import "expo-router/entry";
