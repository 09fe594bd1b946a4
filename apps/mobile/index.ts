import "./src/platform/startUp";
import "expo-router/entry";
