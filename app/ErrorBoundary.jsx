import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState } from '#shared/components';
import { spacing, surfaces } from '#shared/theme';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={[surfaces.page, styles.page]}>
        <EmptyState icon="alert" title="Something went wrong" message="Your saved sessions are safe.">
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', padding: spacing.lg },
});
