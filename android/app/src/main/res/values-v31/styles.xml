<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_mark</item>
        <item name="android:windowSplashScreenBackground">@color/header</item>
    </style>
</resources>
