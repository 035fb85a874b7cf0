// First: the modules below need what it adds to Hermes.
import './platform/polyfills';
import { registerRootComponent } from 'expo';
import { createApp } from './app/create-app';

registerRootComponent(createApp());
