import React from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeDependencies} from './src/platform/native/dependencies';

// Created at load time: Notifee needs its background handler before any view.
const dependencies = createNativeDependencies();

const Root = () => <App dependencies={dependencies} />;

AppRegistry.registerComponent(appName, () => Root);
