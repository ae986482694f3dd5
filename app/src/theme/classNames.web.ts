// The web build's JSX runtime. Tailwind's classes are real CSS there, and react-native-web takes them as a style.
// NativeWind's own runtime would wrap every View in a second component, and bundle all of react-native-web.
import type { ElementType } from 'react';
import * as runtime from 'react/jsx-runtime';
import { Pressable, ScrollView, Text, TextInput, View } from 'react-native';

const takesClasses = new Set<ElementType>([View, Text, Pressable, ScrollView, TextInput]);
const styleProps = [
  ['className', 'style'],
  ['contentContainerClassName', 'contentContainerStyle'],
] as const;

// react-native-web remembers its work for a style object that it has met before.
const styles = new Map<string, object>();
const asStyle = (classes: string) => styles.get(classes) ?? styles.set(classes, { $$css: true, classes }).get(classes);

const withClasses =
  (create: typeof runtime.jsx): typeof runtime.jsx =>
  (type, given, key) => {
    if (!takesClasses.has(type)) return create(type, given, key);
    const props = given as Record<string, unknown>;
    for (const [from, to] of styleProps) {
      if (props[from]) props[to] = [props[to], asStyle(props[from] as string)];
    }
    return create(type, props, key);
  };

export const { Fragment } = runtime;
export const jsx = withClasses(runtime.jsx);
export const jsxs = withClasses(runtime.jsxs);
