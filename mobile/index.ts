import './lib/device/launch';
// The system can wake the app for a location with no screen open, and then no route is ever loaded.
import './lib/rider/location-task';
